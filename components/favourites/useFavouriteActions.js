import {
  useDeleteFavourite,
  useRestoreFavourite,
  useSaveFavourite,
} from '../../hooks/useFavourites';
import { getErrorMessage } from '../../services/api/errorMessages';
import { getSelection } from '../../utils/tickets';
import { showToast } from '../ui';

/**
 * Changes that report their outcome in a toast. They await `mutateAsync`, because the callbacks of
 * `mutate` do not run once the screen has closed, and Undo outlives the editor.
 */
export function useFavouriteActions() {
  const creation = useSaveFavourite();
  const deletion = useDeleteFavourite();
  const restoration = useRestoreFavourite();

  async function duplicateFavourite(favourite) {
    try {
      await creation.mutateAsync({ ...getSelection(favourite), printName: favourite.printName });
      showToast('Copy added to the top of your list');
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  /** Resolves with whether the favourite was deleted. */
  async function deleteFavourite({ id }) {
    try {
      await deletion.mutateAsync(id);
      const action = { label: 'Undo', onPress: () => restoreFavourite(id) };
      showToast('Favourite deleted', { action });
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
      return false;
    }
  }

  async function restoreFavourite(id) {
    try {
      await restoration.mutateAsync(id);
      showToast('Favourite restored');
    } catch (error) {
      const action = { label: 'Try again', onPress: () => restoreFavourite(id) };
      showToast(getErrorMessage(error), { tone: 'error', action });
    }
  }

  return { duplicateFavourite, deleteFavourite, isDeleting: deletion.isPending };
}
