import { Component } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

interface ScreenErrorBoundaryProps extends PropsWithChildren {
  onError(error: unknown): void;
  onGoBack(): void;
}

export class ScreenErrorBoundary extends Component<
  ScreenErrorBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  private readonly leaveScreen = (): void => {
    this.props.onGoBack();
    this.setState({ hasFailed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState
          icon="construct-outline"
          title="This screen ran into a problem"
          message="Your homes and devices are safe."
          action={{ label: 'Go back', onPress: this.leaveScreen }}
        />
      </View>
    );
  }
}
