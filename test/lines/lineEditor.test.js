import { screen } from '@testing-library/react-native';

import { LineEditor, LineListEditor } from '../../components/lines';
import { Text } from '../../components/ui';
import { useLineEditor } from '../../hooks/useLineEditor';
import { buildGamesPage, completeQuickPick } from '../fixtures/games';
import { failConnection } from '../support/fakeApi';
import { renderComponent } from '../support/render';

const QUICK_PICK_ROUTE = 'POST /games/{code}/quick-pick';
const LINE = { numbers: [3, 9, 14, 22, 27, 35] };
const OTHER_LINE = { numbers: [1, 8, 17, 22, 31, 38] };

function EditorHost({ Editor, ...options }) {
  const editor = useLineEditor(options);
  return (
    editor.rules && (
      <>
        <Editor editor={editor} />
        <Text testID="lines">{JSON.stringify(editor.lines)}</Text>
      </>
    )
  );
}

async function renderEditor({
  Editor = LineEditor,
  game = 'main',
  quickPick = completeQuickPick,
  games = buildGamesPage(),
  ...options
} = {}) {
  const app = await renderComponent(<EditorHost Editor={Editor} game={game} {...options} />, {
    api: { 'GET /games': games, [QUICK_PICK_ROUTE]: quickPick },
  });
  await screen.findByTestId('lines');

  async function pressAll(labels) {
    for (const label of labels) await app.user.press(screen.getByLabelText(label));
  }
  return {
    ...app,
    press: (...labels) => pressAll(labels),
    pickNumbers: (numbers) => pressAll(numbers.map((number) => `Number ${number}`)),
  };
}

const getLines = () => JSON.parse(screen.getByTestId('lines').props.children);

describe('picking numbers', () => {
  it('sorts a Big Six line', async () => {
    const { pickNumbers } = await renderEditor();
    await pickNumbers([35, 3, 27, 9, 22, 14]);
    expect(getLines()).toEqual([LINE]);
  });

  it('ignores a seventh Big Six number', async () => {
    const { pickNumbers } = await renderEditor({ lines: [LINE] });
    await pickNumbers([40]);
    expect(getLines()).toEqual([LINE]);
  });

  it('removes a number that is tapped again', async () => {
    const { pickNumbers } = await renderEditor({ lines: [LINE] });
    await pickNumbers([14]);
    expect(screen.getByLabelText('Your picks: 3, 9, 22, 27, 35')).toBeOnTheScreen();
  });

  it('keeps the order of an Exact Four line', async () => {
    const { pickNumbers } = await renderEditor({ game: 'order' });
    await pickNumbers([12, 4, 29, 7]);
    expect(getLines()).toEqual([{ numbers: [12, 4, 29, 7] }]);
  });

  it('accepts a keno line with one spot', async () => {
    const { pickNumbers } = await renderEditor({ game: 'keno' });
    await pickNumbers([80]);
    expect(getLines()).toEqual([{ numbers: [80] }]);
  });

  it('accepts leading zeros and repeats in a Target line', async () => {
    const { press } = await renderEditor({ game: 'target' });
    await press(...[0, 0, 7, 7, 0, 1].map((digit) => `Digit ${digit}`));
    expect(getLines()).toEqual([{ numbers: [0, 0, 7, 7, 0, 1] }]);
  });

  it('deletes the last Target digit', async () => {
    const { press } = await renderEditor({ game: 'target' });
    await press('Digit 4', 'Digit 2', 'Delete last digit');
    expect(screen.getByLabelText('Your picks: 4')).toBeOnTheScreen();
  });
});

describe('Bonus Ball', () => {
  it('completes a line once it is picked', async () => {
    const { press } = await renderEditor({ lines: [LINE], withBonus: true });
    await press('Bonus Ball 7');
    expect(getLines()).toEqual([{ ...LINE, bonus: 7 }]);
  });

  it('is left off the lines while the add-on is off', async () => {
    const { press } = await renderEditor({ lines: [{ ...LINE, bonus: 7 }], withBonus: true });
    await press('Bonus Ball');
    expect(getLines()).toEqual([LINE]);
  });

  it('can be quick-picked for every line without changing their numbers', async () => {
    const { press } = await renderEditor({ lines: [LINE, OTHER_LINE] });
    await press('Bonus Ball', 'Quick pick the rest');
    expect(getLines()).toEqual([
      { ...LINE, bonus: 1 },
      { ...OTHER_LINE, bonus: 1 },
    ]);
  });
});

describe('lines', () => {
  it('removes the selected line', async () => {
    const { press } = await renderEditor({ lines: [LINE, OTHER_LINE] });
    await press('Line B, complete', 'Remove line B');
    expect(getLines()).toEqual([LINE]);
  });

  it('drops a blank line when another is selected', async () => {
    const { press } = await renderEditor({ lines: [LINE] });
    await press('Add line', 'Line A, complete');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  it('takes the line limit from the server', async () => {
    const games = buildGamesPage({ main: { maxLineCount: 2 } });
    await renderEditor({ games, lines: [LINE, OTHER_LINE] });
    expect(screen.queryByRole('button', { name: 'Add line' })).toBeNull();
  });

  it('offers no 21st line', async () => {
    await renderEditor({ lines: Array(20).fill(LINE) });
    expect(screen.queryByRole('button', { name: 'Add line' })).toBeNull();
  });
});

describe('quick pick', () => {
  it('fills the rest of a line', async () => {
    const { press, pickNumbers } = await renderEditor({ game: 'order' });
    await pickNumbers([30, 20]);
    await press('Quick pick');
    expect(getLines()).toEqual([{ numbers: [30, 20, 1, 2] }]);
  });

  it('adds several lines after the existing ones', async () => {
    const { press } = await renderEditor({ lines: [LINE] });
    await press('Quick pick several lines', 'Fewer lines', 'Add 3 lines');
    expect(getLines()).toEqual([LINE, ...Array(3).fill({ numbers: [1, 2, 3, 4, 5, 6] })]);
  });

  it('offers only as many lines as the ticket has room for', async () => {
    const { press } = await renderEditor({ lines: Array(19).fill(LINE) });
    await press('Quick pick several lines');
    expect(screen.getByRole('button', { name: 'Add 1 line' })).toBeOnTheScreen();
  });

  it('asks for the chosen number of keno spots', async () => {
    const { api, press } = await renderEditor({ game: 'keno' });
    await press('Fewer spots', 'Quick pick');
    expect(api.getRequests(QUICK_PICK_ROUTE)[0].body.spots).toBe(9);
  });

  it('does not overwrite a line that was edited while the request was pending', async () => {
    let sendResponse;
    const quickPick = (request) =>
      new Promise((resolve) => {
        sendResponse = () => resolve(completeQuickPick(request));
      });
    const { press, pickNumbers } = await renderEditor({ quickPick });
    await press('Quick pick');
    await pickNumbers([40]);
    sendResponse();
    await screen.findByRole('button', { name: 'Quick pick', busy: false });
    expect(screen.getByLabelText('Your picks: 40')).toBeOnTheScreen();
  });

  it('reports a failed request', async () => {
    const { press } = await renderEditor({ quickPick: failConnection });
    await press('Quick pick');
    expect(await screen.findByText('Quick pick didn’t work')).toBeOnTheScreen();
  });
});

describe('the compact list', () => {
  it('edits a line in the picker sheet', async () => {
    const { press, pickNumbers } = await renderEditor({
      Editor: LineListEditor,
      lines: [OTHER_LINE, LINE],
    });
    await press('Edit line B');
    await pickNumbers([35, 40]);
    await press('Done');
    expect(screen.getByLabelText('Line B: 3, 9, 14, 22, 27, 40')).toBeOnTheScreen();
  });

  it('names a line that was left unfinished', async () => {
    const { press, pickNumbers } = await renderEditor({ Editor: LineListEditor, lines: [LINE] });
    await press('Add line');
    await pickNumbers([5, 6]);
    await press('Done');
    expect(screen.getByText('Line B needs 4 more numbers.')).toBeOnTheScreen();
  });
});
