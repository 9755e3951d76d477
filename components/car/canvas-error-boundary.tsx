import { Component, type PropsWithChildren } from "react";

type CanvasErrorBoundaryProps = PropsWithChildren<{ onError: () => void }>;

/** Renders nothing after a failed import, asset load or GL context creation. */
export class CanvasErrorBoundary extends Component<CanvasErrorBoundaryProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
