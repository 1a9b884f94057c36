import {Component, type ReactNode} from 'react';
import {CrashScreen} from '../startup/CrashScreen';

interface CrashBoundaryProps {
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state: CrashBoundaryState = {hasCrashed: false};

  static getDerivedStateFromError(): CrashBoundaryState {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    if (this.state.hasCrashed) {
      return <CrashScreen onRetry={() => this.setState({hasCrashed: false})} />;
    }
    return this.props.children;
  }
}
