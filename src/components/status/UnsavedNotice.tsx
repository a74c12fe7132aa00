import {View} from 'react-native';
import type {ViewProps} from 'react-native';
import {useStore} from 'zustand';
import {useStores} from '../../state/hooks';
import Notice from './Notice';

const UnsavedNotice = (props: ViewProps) =>
  useStore(useStores().storage, state => state.saved) ? null : (
    <View {...props}>
      <Notice
        title="Not saved"
        detail="The phone’s storage may be full. Tallyward keeps trying while it is open."
      />
    </View>
  );

export default UnsavedNotice;
