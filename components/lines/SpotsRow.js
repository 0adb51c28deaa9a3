import { ListRow, Stepper } from '../ui';

/** Sets how many numbers Quick pick puts on a keno line. */
export default function SpotsRow({ rules, quickPick }) {
  return (
    <ListRow
      title="Quick pick spots"
      right={
        <Stepper
          label="spots"
          value={quickPick.pickCount}
          min={rules.minPickCount}
          max={rules.pickCount}
          onChange={quickPick.setPickCount}
        />
      }
    />
  );
}
