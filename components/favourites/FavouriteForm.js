import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { GAMES } from '../../constants/games';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveFavourite } from '../../hooks/useFavourites';
import { useLineEditor } from '../../hooks/useLineEditor';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useIsSignedIn } from '../../state/session';
import { canPrintName } from '../../utils/favourites';
import { playHaptic } from '../../utils/haptics';
import { checkPrintName, MAX_PRINT_NAME_LENGTH } from '../../utils/printName';
import { BonusSwitchRow, LineListEditor } from '../lines';
import {
  Button,
  ConfirmDialog,
  FieldError,
  IconButton,
  ListCard,
  ListRow,
  OfflineNotice,
  Screen,
  showToast,
  TextField,
} from '../ui';
import OwnershipNotice from './OwnershipNotice';
import PaperPreview from './PaperPreview';
import { useFavouriteActions } from './useFavouriteActions';

/** The editor's whole screen. `favourite` is a saved one, or the `game` and any lines of a new one. */
export default function FavouriteForm({ favourite }) {
  const { id, game } = favourite;
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const editor = useLineEditor(favourite);
  const saving = useSaveFavourite();
  const { deleteFavourite, isDeleting } = useFavouriteActions();
  const nameInputRef = useRef(null);
  const [typedName, setTypedName] = useState(favourite.printName ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { printName, length: nameLength, error: nameError } = checkPrintName(typedName);
  const hasChanges = editor.isDirty || printName !== (favourite.printName ?? null);
  const { dialogProps, allowExit } = useDiscardGuard(hasChanges);
  const lineError = hasSubmitted ? editor.validationMessage : null;

  function closeEditor() {
    allowExit();
    navigation.goBack();
  }

  function handleSaved() {
    playHaptic('success');
    showToast(id ? 'Changes saved' : 'Saved to Favourites');
    closeEditor();
  }

  function saveFavourite() {
    setHasSubmitted(true);
    if (nameError) nameInputRef.current.focus();
    if (nameError || !editor.isValid) return;

    const { lines, withBonus } = editor;
    if (!isSignedIn) navigation.navigate('SignIn');
    else saving.mutate({ id, game, lines, withBonus, printName }, { onSuccess: handleSaved });
  }

  async function handleDelete() {
    if ((await deleteFavourite(favourite)) && navigation.isFocused()) closeEditor();
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label="Delete favourite"
      disabled={isDeleting}
      onPress={handleDelete}
    />
  );
  const footer = (
    <>
      <FieldError message={lineError ?? (saving.error && getErrorMessage(saving.error))} />
      <Button
        label={isSignedIn ? 'Save favourite' : 'Sign in to save'}
        busy={saving.isPending}
        onPress={saveFavourite}
      />
    </>
  );

  return (
    <Screen
      title={id ? 'Edit favourite' : `New ${GAMES[game].name} favourite`}
      headerRight={id && deleteButton}
      footer={footer}
    >
      <OfflineNotice message="You can save once you’re back online." />
      {canPrintName(game) ? (
        <>
          <TextField
            ref={nameInputRef}
            label="Name on the ticket"
            hint="Optional. The store prints it on your paper ticket."
            counter={`${nameLength} of ${MAX_PRINT_NAME_LENGTH}`}
            error={nameError?.message}
            value={typedName}
            onChangeText={setTypedName}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <PaperPreview
            game={game}
            withBonus={editor.withBonus}
            lines={editor.lines}
            printName={nameError ? null : printName}
          />
        </>
      ) : (
        <ListCard>
          <ListRow
            icon={GAMES[game].icon}
            iconColor={GAMES[game].color}
            title={GAMES[game].name}
            subtitle="Tickets for this game print without a name."
          />
        </ListCard>
      )}
      <LineListEditor editor={editor} />
      {game === 'main' && (
        <ListCard>
          <BonusSwitchRow editor={editor} />
        </ListCard>
      )}
      {canPrintName(game) && <OwnershipNotice />}
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
