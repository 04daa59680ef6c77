import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/atoms/Layout';
import { EmptyState } from '#components/molecules/EmptyState';
import { useStyles } from '#themes/useStyles';

export const Breakdown = ({ body, onRestart }) => {
  const { t } = useTranslation('errors');
  const { theme } = useStyles();
  const action = onRestart && { label: t('crash.restart'), onPress: onRestart };
  return (
    <Stack grow style={{ justifyContent: 'center', backgroundColor: theme.colors.page }}>
      <EmptyState
        icon="warning"
        tone="amber"
        title={t('crash.title')}
        body={body ?? t('crash.body')}
        action={action}
      />
    </Stack>
  );
};

/** `children` is told whether it follows a crash, so that it need not reopen the screen that crashed. */
export class ErrorBoundary extends Component {
  state = { isBroken: false, hasCrashed: false };

  static getDerivedStateFromError() {
    return { isBroken: true, hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.isBroken)
      return <Breakdown onRestart={() => this.setState({ isBroken: false })} />;
    return this.props.children(this.state.hasCrashed);
  }
}
