import { Component, Suspense, type ReactElement, type ReactNode } from 'react';
import { useText } from '../../lib/i18n/text';
import { commonText } from '../../locales/common';
import { Empty, Loading } from './states';

function Crashed({ retry }: { retry(): void }): ReactElement {
  const t = useText(commonText);
  const action = { label: t('retry'), onPress: retry };
  return (
    <Empty
      icon="triangle-exclamation"
      title={t('screenFailed')}
      body={t('screenFailedBody')}
      action={action}
    />
  );
}

interface Props {
  children: ReactNode;
  /** Wraps the loading and failed states, for a whole screen. */
  frame?(content: ReactNode): ReactNode;
  onRetry?(): void;
}

/** Keeps a part that crashes, or whose code is still loading, from taking the rest with it. */
export class Boundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  retry = (): void => {
    this.props.onRetry?.();
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    const { children, frame = (content) => content } = this.props;
    if (this.state.crashed) return frame(<Crashed retry={this.retry} />);
    return <Suspense fallback={frame(<Loading />)}>{children}</Suspense>;
  }
}
