import {View} from 'react-native';
import Choice from '../../components/Choice';
import Grid from '../../components/frames/Grid';
import Section from '../../components/frames/Section';
import {findLayout, layoutsFor} from '../../seating/layouts';
import {
  draftOf,
  lineUp,
  rename,
  resize,
  swapSeats,
  withDraft,
} from '../../services/group/draft';
import type {Group} from '../../services/group/schema';
import {common} from '../../theme';
import LayoutPicture from './LayoutPicture';
import SeatList from './SeatList';

interface SeatOptionsProps {
  group: Group;
  onChange: (group: Group) => void;
}

const SeatOptions = ({group, onChange}: SeatOptionsProps) => {
  const {playerCount, layout, places} = draftOf(group);
  const layouts = layoutsFor(playerCount);
  const players = lineUp(group);

  return (
    <>
      <Section label="Players">
        <Grid columns={places.length}>
          {places.map((_, seat) => (
            <Choice
              key={seat}
              testID={`setup-players-${seat + 1}`}
              label={String(seat + 1)}
              aria-label={`${seat + 1} playing`}
              selected={playerCount === seat + 1}
              onPress={() => onChange(resize(group, seat + 1))}
            />
          ))}
        </Grid>
      </Section>
      {layouts.length > 1 && (
        <Section label="Table layout">
          <View style={common.wrap}>
            {layouts.map(option => (
              <LayoutPicture
                key={option.id}
                layout={option}
                profiles={players}
                selected={option === findLayout(playerCount, layout)}
                onPress={() => onChange(withDraft(group, {layout: option.id}))}
              />
            ))}
          </View>
        </Section>
      )}
      <SeatList
        key={playerCount}
        players={players}
        onRename={(seat, name) => onChange(rename(group, seat, name))}
        onSwap={(seat, other) => onChange(swapSeats(group, seat, other))}
      />
    </>
  );
};

export default SeatOptions;
