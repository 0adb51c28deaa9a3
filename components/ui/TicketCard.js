import Card from './Card';
import Perforation from './Perforation';

/** A card with `children` above a perforation and `footer` below it. */
export default function TicketCard({ children, footer, notchColor, ...cardProps }) {
  return (
    <Card {...cardProps}>
      {children}
      <Perforation notchColor={notchColor} />
      {footer}
    </Card>
  );
}
