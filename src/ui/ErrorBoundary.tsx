import triangleAlertIcon from '@iconify-icons/lucide/triangle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { ScrollBody } from './Screen';

/** Contains a rendering error in one screen, and mounts the screen again on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollBody>
        <EmptyState
          icon={triangleAlertIcon}
          title="Something went wrong here"
          message="Your saved data is safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </ScrollBody>
    );
  }
}
