import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import Choice from '../../components/Choice';
import Grid from '../../components/Grid';
import Section from '../../components/Section';
import NameField from '../../components/NameField';
import {defaultName} from '../../game/names';
import {findLayout, layoutsFor} from '../../seating/layouts';
import {useStores} from '../../state/hooks';
import {common} from '../../theme';
import LayoutPicture from './LayoutPicture';

/** Edits the remembered group itself, so that leaving the screen loses nothing. */
const SeatOptions = () => {
  const {group} = useStores();
  const {playerCount, layout, profiles} = useStore(group);
  const layouts = layoutsFor(playerCount);

  // A different number of players starts from its own usual layout.
  const resize = (count: number) =>
    group.update({
      playerCount: count,
      layout: count === playerCount ? layout : undefined,
    });

  // Artwork and partners belonged to whoever had the seat before.
  const rename = (seat: number, name: string) =>
    group.update({
      profiles: profiles.map((profile, index) =>
        index === seat ? {name, color: profile.color, partner: false} : profile,
      ),
    });

  return (
    <>
      <Section label="Players">
        <Grid columns={profiles.length}>
          {profiles.map((_, seat) => (
            <Choice
              key={seat}
              testID={`setup-players-${seat + 1}`}
              label={String(seat + 1)}
              aria-label={`${seat + 1} playing`}
              selected={playerCount === seat + 1}
              onPress={() => resize(seat + 1)}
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
                profiles={profiles}
                selected={option === findLayout(playerCount, layout)}
                onPress={() => group.update({layout: option.id})}
              />
            ))}
          </View>
        </Section>
      )}
      <Section label="Names">
        {profiles.slice(0, playerCount).map(({name, color}, seat) => (
          <NameField
            key={seat}
            testID={`setup-name-${seat}`}
            label={`Name of player ${seat + 1}`}
            placeholder={defaultName(seat)}
            initialName={name}
            onChangeName={typed => rename(seat, typed)}
            style={[styles.name, {borderLeftColor: color}]}
          />
        ))}
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  name: {borderLeftWidth: 12},
});

export default SeatOptions;
