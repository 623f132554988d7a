import { Component } from "react";
import { ServicesContext } from "@context/ServicesContext";
import CrashNotice from "./CrashNotice";

/** Reports a rendering error, and offers to mount its children again from their initial state. */
class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  state = { hasError: false };

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
  }

  render() {
    if (this.state.hasError) {
      return (
        <CrashNotice onRestart={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

export default ErrorBoundary;
