import {useState} from 'react';
import {
  MAX_NAME_LENGTH,
  cleanName,
  defaultName,
  nameLength,
} from '../game/names';
import Field from './Field';
import type {FieldProps} from './Field';

interface NameFieldProps extends Omit<FieldProps, 'label'> {
  seat: number;
  initialName: string;
  onChangeName: (name: string) => void;
}

/** In UTF-16 units: room for twenty of the longest emoji. */
const MAX_TYPED = 400;

const NameField = ({
  seat,
  initialName,
  onChangeName,
  ...props
}: NameFieldProps) => {
  const [text, setText] = useState(initialName);
  const [refused, setRefused] = useState(false);

  const edit = (typed: string) => {
    const excess = nameLength(typed) - MAX_NAME_LENGTH;
    setRefused(excess > 0);
    // One key too many is refused, so that it cannot push the name's end off.
    if (excess === 1 && nameLength(text) === MAX_NAME_LENGTH) {
      return;
    }
    const name = excess > 0 ? cleanName(typed, seat) : typed;
    setText(name);
    onChangeName(name);
  };

  return (
    <Field
      {...props}
      label={`Name of player ${seat + 1}`}
      placeholder={defaultName(seat)}
      autoCapitalize="words"
      maxLength={MAX_TYPED}
      selectTextOnFocus
      value={text}
      onChangeText={edit}
      error={
        refused
          ? `A name holds up to ${MAX_NAME_LENGTH} characters.`
          : undefined
      }
    />
  );
};

export default NameField;
