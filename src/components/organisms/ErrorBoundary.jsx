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

/** `children` is told how many crashes it follows, so that it need not reopen what crashed. */
export class ErrorBoundary extends Component {
  state = { isBroken: false, crashes: 0 };

  static getDerivedStateFromError() {
    return { isBroken: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { isBroken, crashes } = this.state;
    if (!isBroken) return this.props.children(crashes);
    return <Breakdown onRestart={() => this.setState({ isBroken: false, crashes: crashes + 1 })} />;
  }
}
