import {FORMAT_LIFE} from '../game/setup';
import {FORMATS} from '../game/types';
import type {Format} from '../game/types';
import Choice from './Choice';
import Grid from './frames/Grid';
import {FORMAT_NAMES} from '../wording/terms';

interface FormatChoicesProps {
  selected: Format;
  onSelect: (format: Format) => void;
  /** Each option's id is this, a hyphen and its format. */
  testID: string;
}

const FormatChoices = ({selected, onSelect, testID}: FormatChoicesProps) => (
  <Grid columns={2}>
    {FORMATS.map(format => (
      <Choice
        key={format}
        testID={`${testID}-${format}`}
        label={FORMAT_NAMES[format]}
        detail={
          format === 'custom' ? 'Any life' : `${FORMAT_LIFE[format]} life`
        }
        selected={format === selected}
        onPress={() => onSelect(format)}
      />
    ))}
  </Grid>
);

export default FormatChoices;
