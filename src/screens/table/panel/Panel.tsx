import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {placeStyle, seenSize} from '../../../seating/places';
import {colors, common, radius} from '../../../theme';
import Layer from '../../../touch/Layer';
import {isDimmed, useOverlay} from '../overlays';
import {planPad} from './padPlan';
import PanelBody from './PanelBody';
import type {PanelProps} from './PanelBody';
import PanelPad from './PanelPad';

/** One player's part of the Table. It turns into a pad, and dims under a sheet. */
const Panel = (props: PanelProps) => {
  const {player, place, rivals} = props;
  const {seat, color} = player;
  const request = useOverlay(({pads}) => pads[seat]);
  const size = seenSize(place);
  // A window can shrink under an open pad.
  const padPlan = request && planPad(size);
  const dimmed = useOverlay(state => isDimmed(state, seat));
  return (
    <Layer
      testID={`panel-${seat}`}
      covered={dimmed}
      style={[placeStyle(place), styles.panel, {backgroundColor: color}]}>
      <Layer covered={!!padPlan} style={common.fill}>
        <PanelBody {...props} />
      </Layer>
      {padPlan && (
        <PanelPad
          player={player}
          request={request}
          attackers={rivals.attackers}
          size={size}
          plan={padPlan}
        />
      )}
      {dimmed && (
        <View
          testID={`dim-${seat}`}
          style={[common.overlay, styles.panel, styles.dim]}
        />
      )}
    </Layer>
  );
};

const styles = StyleSheet.create({
  // Each layer has its own corners, since clipping the panel would cost on every redraw.
  panel: {borderRadius: radius.panel},
  dim: {backgroundColor: colors.inset},
});

export default memo(Panel);
