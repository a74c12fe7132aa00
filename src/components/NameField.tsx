import {useState} from 'react';
import {MAX_NAME_LENGTH, asName, nameLength} from '../game/names';
import Field from './Field';
import type {FieldProps} from './Field';

interface NameFieldProps extends FieldProps {
  initialName: string;
  /** In characters. */
  most?: number;
  onChangeName: (name: string) => void;
}

/** The longest emoji, in UTF-16 units. */
const LONGEST_CHARACTER = 20;

const NameField = ({
  initialName,
  most = MAX_NAME_LENGTH,
  onChangeName,
  ...props
}: NameFieldProps) => {
  const [text, setText] = useState(initialName);
  const [refused, setRefused] = useState(false);

  const edit = (typed: string) => {
    const excess = nameLength(typed) - most;
    setRefused(excess > 0);
    // One key too many is refused, so that it cannot push the name's end off.
    if (excess === 1 && nameLength(text) === most) {
      return;
    }
    const name = excess > 0 ? asName(typed, most) : typed;
    setText(name);
    onChangeName(name);
  };

  return (
    <Field
      {...props}
      autoCapitalize="words"
      maxLength={most * LONGEST_CHARACTER}
      selectTextOnFocus
      value={text}
      onChangeText={edit}
      error={refused ? `A name holds up to ${most} characters.` : undefined}
    />
  );
};

export default NameField;
