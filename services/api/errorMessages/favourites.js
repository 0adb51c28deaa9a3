export const favouritesMessages = {
  favourite_limit_reached: ({ maxCount }) =>
    `You can keep up to ${maxCount} favourites. Delete one to make room.`,
  print_name_too_long: ({ maxLength }) => `A ticket has room for ${maxLength} characters.`,
  print_name_unprintable: ({ codePoint }) => {
    const character = String.fromCodePoint(parseInt(codePoint.replace('U+', ''), 16));
    return `Tickets can’t print ${character} (${codePoint}). Please take it out of the name.`;
  },
};
