import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import {LETHAL_COMMANDER_DAMAGE} from '../../../game/elimination';
import type {AmountRequest} from './amountRequests';
import Keypad from './Keypad';
import PadKey from './PadKey';
import SheetBody from './SheetBody';
import SheetHeader from './SheetHeader';
import {useAnswer} from './useAnswer';

interface AmountPadProps {
  request: AmountRequest;
  wide: boolean;
  onBack: () => void;
  onClose: () => void;
}

const AMOUNTS = Array.from(
  {length: LETHAL_COMMANDER_DAMAGE},
  (_, index) => index + 1,
);

const AmountPad = ({request, wide, onBack, onClose}: AmountPadProps) => {
  const [other, setOther] = useState(false);
  const answer = useAnswer(onClose);
  return (
    <>
      <SheetHeader
        leading={
          <IconButton
            testID="amount-back"
            icon="arrow-left"
            label="Back"
            onPress={other ? () => setOther(false) : onBack}
          />
        }
        title={request.title}
        subtitle={request.subtitle}
        onClose={onClose}
      />
      {other ? (
        <Keypad
          wide={wide}
          isLethal={request.isLethal}
          onEnter={amount => answer(request, amount)}
        />
      ) : (
        <SheetBody wide={wide}>
          <Grid columns={wide ? 7 : 5} stretch>
            {AMOUNTS.map(amount => (
              <PadKey
                key={amount}
                testID={`amount-${amount}`}
                text={String(amount)}
                lethal={request.isLethal?.(amount)}
                onPress={() => answer(request, amount)}
              />
            ))}
            <Button
              testID="amount-other"
              icon="dialpad"
              label="Other"
              onPress={() => setOther(true)}
              style={styles.other}
            />
          </Grid>
        </SheetBody>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  other: {flexGrow: 1},
});

export default AmountPad;
