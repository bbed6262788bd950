import { Component, type ReactNode } from 'react';
import { AppText } from '../AppText';
import { BrandPage } from '../BrandPage';
import { Button } from '../Button';

interface RenderErrorBoundaryProps {
  children: ReactNode;
}

/** Replaces a tree that failed to render with a button that mounts it again from its first screen. */
export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BrandPage>
        <AppText role="alert" variant="title" color="inverse" align="center">
          This screen could not be shown
        </AppText>
        <AppText variant="bodyLarge" color="inverse" align="center">
          Your queued acknowledgements and unsent messages are safe.
        </AppText>
        <Button
          variant="secondary"
          label="Back to the start"
          onPress={() => this.setState({ hasError: false })}
        />
      </BrandPage>
    );
  }
}
