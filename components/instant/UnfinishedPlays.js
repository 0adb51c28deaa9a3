import InstantPlayRow from './InstantPlayRow';

// Finishing a play brings the next into view, and the Instant tab lists them all.
const MAX_ROW_COUNT = 3;

export default function UnfinishedPlays({ plays }) {
  return plays.slice(0, MAX_ROW_COUNT).map((play) => <InstantPlayRow key={play.id} play={play} />);
}
