import { Icon } from '../../src/components/atoms/Icon.jsx';
import { Touchable } from '../../src/components/atoms/Touchable.jsx';
import { ListRow } from '../../src/components/molecules/ListRow.jsx';
import { RowGroup } from '../../src/components/molecules/Section.jsx';
import { SwitchRow } from '../../src/components/molecules/SwitchRow.jsx';
import { Sheet } from '../../src/components/organisms/Sheet.jsx';
import { useApp, useStore } from '../../src/context/AppContext.jsx';
import { useSheet } from '../../src/context/SheetContext.jsx';
import { useAttempt } from '../../src/hooks/app/useFeedback.js';
import { useStyles } from '../../src/themes/useStyles.js';
import accounts from '../accounts.json';
import { switches } from '../standIns/switches.js';
import { stylesFor } from './DevPanel.styles.js';

const SWITCHES = {
  offline: 'No signal',
  slowUploads: 'Slow uploads',
  failingUploads: 'Failing uploads',
  oversizeUploads: 'Refuse uploads as over 25 MB',
};

const Tools = ({ onDone }) => {
  const state = useStore(switches);
  return (
    <Sheet title="Developer tools" onDone={onDone}>
      <RowGroup title="Conditions">
        {Object.entries(SWITCHES).map(([name, title]) => (
          <SwitchRow
            key={name}
            title={title}
            value={state[name]}
            onChange={(on) => switches.set({ [name]: on })}
          />
        ))}
      </RowGroup>
      <RowGroup title="Sign in as">
        {accounts.map((account) => (
          <ListRow
            key={account.email}
            title={account.email}
            detail={account.role}
            onPress={() => onDone(account)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

/** A slim handle on the left edge, which opens the switches and the demo logins. */
export const DevPanel = () => {
  const { styles, theme } = useStyles(stylesFor);
  const { session } = useApp();
  const ask = useSheet();
  const attempt = useAttempt();
  if (useStore(switches).hidePanel) return null;

  const open = async () => {
    const account = await ask(Tools);
    if (!account) return;
    switches.set({ offline: false });
    await session.signOut();
    await session.signInWithPassword({ login: account.email, password: account.password });
  };

  return (
    <Touchable
      label="Developer tools"
      hitSlop={12}
      onPress={() => attempt(open)}
      style={styles.handle}
    >
      <Icon name="next" size={10} color={theme.colors.onGold} />
    </Touchable>
  );
};
