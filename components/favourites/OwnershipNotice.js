import Tip from './Tip';

export default function OwnershipNotice() {
  return (
    <Tip icon="shield-account-outline">
      A name doesn’t prove who owns a ticket. Whoever holds the paper can claim its prize, so keep
      it safe.
    </Tip>
  );
}
