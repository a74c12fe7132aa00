import {useShallow} from 'zustand/react/shallow';
import {useScale} from '../../components/scale';
import SheetBody, {SHEET_PADDING} from '../../components/frames/SheetBody';
import SheetHeader, {SHEET_HEADER} from '../../components/frames/SheetHeader';
import type {Size} from '../../geometry';
import {useSession} from '../../state/hooks';
import {TOUCH, common} from '../../theme';
import Layer from '../../touch/Layer';
import {amountKeys, planKeys} from './amountKeys';
import HitOptions from './HitOptions';
import KeyGrid from './KeyGrid';
import type {PadKey} from './KeyGrid';
import Keypad from './Keypad';
import LifeOptions, {hasOptions} from './LifeOptions';
import {OPTION_GAP} from './OptionRow';
import OtherPlayers from './OtherPlayers';
import PadTitle from './PadTitle';
import PartnerChoice, {WHICH_PARTNER} from './PartnerChoice';
import {currentDraft, lacksController} from './requests';
import type {AmountRequest} from './requests';
import {attackersIn, useAttackers} from './useAttackers';
import {MOST_AMOUNT, useAnswer, usePad} from './usePad';

interface FullPadProps {
  request: AmountRequest;
  size: Size;
  onChange: (request: AmountRequest) => void;
  onBack: () => void;
  onClose: () => void;
}

/** Every amount, a keypad for the rest, and the options of the change being entered. */
const FullPad = ({request, size, onChange, onBack, onClose}: FullPadProps) => {
  const {step, eventId} = request;
  const scale = useScale();
  const pad = usePad(request);
  const answer = useAnswer(request, onClose);
  const {partners, attacker} = attackersIn(useAttackers(), request);
  const draft = useSession(
    useShallow(({tallies}) =>
      attacker ? currentDraft(tallies, request) : request.draft,
    ),
  );
  const asksWho =
    useSession(({tallies}) => lacksController(tallies, draft)) ||
    step === 'player';

  const width = size.width - 2 * SHEET_PADDING;
  const height = size.height - SHEET_HEADER * scale - SHEET_PADDING;
  const asking = {request, onChange, onAnswer: answer};

  const amounts = () => {
    const optionRows = attacker
      ? 2 * Number(draft.amount > 0)
      : Number(hasOptions(request));
    const words: PadKey[] = [
      {
        testID: 'amount-other',
        text: 'Other',
        tone: 'word',
        onPress: () => onChange({...request, step: 'keypad'}),
      },
    ];
    if (eventId) {
      const same = Math.abs(draft.amount);
      words.push({
        testID: 'amount-same',
        text: 'Save',
        label: `Save, still ${same}`,
        tone: 'word',
        onPress: () => answer(same),
      });
    }
    const wanted = MOST_AMOUNT + words.length;
    const leastHeight = TOUCH * Math.ceil(wanted / Math.floor(width / TOUCH));
    const room = height - optionRows * (TOUCH * scale + OPTION_GAP);
    const plan = planKeys({width, height: Math.max(leastHeight, room)}, wanted);
    words[words.length - 1].span = 1 + plan.columns * plan.rows - wanted;
    return (
      <KeyGrid
        plan={plan}
        keys={[...amountKeys('amount', MOST_AMOUNT, pad, answer), ...words]}
      />
    );
  };

  const options =
    draft.type === 'commander'
      ? draft.amount > 0 && <HitOptions {...asking} hit={draft} />
      : hasOptions(request) && <LifeOptions {...asking} draft={draft} />;

  return (
    <Layer key={step} style={common.fill}>
      <SheetHeader
        title={
          <PadTitle
            draft={draft}
            attacker={attacker}
            width={width - 2 * TOUCH * scale}
            fontSize={17 * scale}
          />
        }
        subtitle={step === 'commander' ? WHICH_PARTNER : pad.subtitles[0]}
        onBack={onBack}
        onClose={onClose}
      />
      {step === 'commander' && (
        <PartnerChoice
          {...asking}
          testID="amount-commander"
          partners={partners}
        />
      )}
      {step === 'keypad' && (
        <SheetBody>
          <Keypad {...asking} size={{width, height}} />
        </SheetBody>
      )}
      {(!step || step === 'player') && (
        <SheetBody>
          {options}
          {asksWho ? <OtherPlayers {...asking} draft={draft} /> : amounts()}
        </SheetBody>
      )}
    </Layer>
  );
};

export default FullPad;
