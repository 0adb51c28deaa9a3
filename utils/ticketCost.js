/** Returns the cost in cents that is shown before a purchase. The server prices the purchase itself. */
export function calculateTicketCost({ rules, bonusRules, withBonus, lineCount, drawCount = 1 }) {
  const linePriceCents = rules.linePriceCents + (withBonus ? bonusRules.linePriceCents : 0);
  return linePriceCents * lineCount * drawCount;
}
