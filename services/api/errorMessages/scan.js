export const scanMessages = {
  ticket_not_recognised: 'Ticket not recognised. Check the serial and try again.',
};
