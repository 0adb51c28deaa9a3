import { usePlayer } from '../../hooks/usePlayer';
import { QueryState, SignInRequired } from '../ui';

/** Renders `children(player)`, or the guest, loading, offline or error state. */
export default function PlayerContent({ skeleton, children, ...guestStateProps }) {
  const playerQuery = usePlayer();

  return (
    <SignInRequired {...guestStateProps}>
      <QueryState
        query={playerQuery}
        skeleton={skeleton}
        errorTitle="We couldn’t load your account"
      >
        {children}
      </QueryState>
    </SignInRequired>
  );
}
