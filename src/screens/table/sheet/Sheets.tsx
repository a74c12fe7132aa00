import {memo} from 'react';
import {ScaleContext} from '../../../components/scale';
import {overlap} from '../../../geometry';
import {sheetScale} from '../../../seating/sheetPlaces';
import FullPad from '../../amount/FullPad';
import {placeOf, useOverlay, useOverlays} from '../overlays';
import PlayerSheet from './PlayerSheet';
import SheetFrame, {innerSize} from './SheetFrame';

/** Every open sheet. Each faces its player. */
const Sheets = () => {
  const {editSheet, closeSheet, backInSheet, getState} = useOverlays();
  const sheets = useOverlay(state => state.sheets);
  const area = useOverlay(state => state.area);
  const typist = sheets.find(({typing}) => typing);
  return (
    <ScaleContext value={sheetScale(area)}>
      {sheets.map(sheet => {
        const {seat, request} = sheet;
        const place = placeOf(getState(), sheet);
        return (
          <SheetFrame
            key={seat}
            seat={seat}
            place={place}
            onTop={sheet === typist}
            covered={
              !!typist &&
              typist !== sheet &&
              overlap(place.box, placeOf(getState(), typist).box)
            }
            onEscape={() => backInSheet(sheet)}>
            {request ? (
              <FullPad
                request={request}
                size={innerSize(place)}
                onChange={changed => editSheet(seat, {request: changed})}
                onBack={() => backInSheet(sheet)}
                onClose={() => closeSheet(seat)}
              />
            ) : (
              <PlayerSheet sheet={sheet} />
            )}
          </SheetFrame>
        );
      })}
    </ScaleContext>
  );
};

export default memo(Sheets);
