import {useStore} from 'zustand';
import Notice from '../../components/status/Notice';
import {useStores} from '../../state/hooks';
import {PROBLEM_DETAILS, gapsText} from '../../wording/storage';

/** What could not be read at launch, for as long as that still holds. */
const StorageNotices = () => {
  const {games, settings, group} = useStores();
  const flaw = useStore(games, state => state.flaw);
  const unread = [
    {
      problem: useStore(settings.problem),
      title: 'Couldn’t read your settings',
      detail:
        'They are back to how they started. Choose them again in Settings.',
    },
    {
      problem: useStore(group.problem),
      title: 'Couldn’t read your group',
      detail: 'Enter the players again in New game.',
    },
  ];
  return (
    <>
      {flaw?.problem && (
        <Notice
          title="Couldn’t open your last game"
          detail={PROBLEM_DETAILS[flaw.problem]}
        />
      )}
      {flaw?.gaps && (
        <Notice
          title="Part of your last game is damaged"
          detail={`${gapsText(flaw.gaps)} The original is kept in Past games.`}
        />
      )}
      {unread.map(
        ({problem, title, detail}) =>
          problem && (
            <Notice
              key={title}
              title={title}
              detail={problem === 'newer' ? PROBLEM_DETAILS.newer : detail}
            />
          ),
      )}
    </>
  );
};

export default StorageNotices;
