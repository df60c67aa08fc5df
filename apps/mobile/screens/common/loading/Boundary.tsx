import { Component, type ReactElement, type ReactNode } from 'react';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { Empty } from './states';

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
  /** Wraps the failed state, for a whole screen. */
  frame?(content: ReactNode): ReactNode;
}

/** Keeps a part that crashes, or whose code fails to load, from taking the rest with it. */
export class Boundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  retry = (): void => {
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    const { children, frame = (content) => content } = this.props;
    return this.state.crashed ? frame(<Crashed retry={this.retry} />) : children;
  }
}
