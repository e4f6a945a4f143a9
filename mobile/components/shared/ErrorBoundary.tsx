import { Component, type ReactNode } from "react";
import { TriangleAlert } from "@/constants/icons";
import { reportError } from "@/platform/crashReports";
import { Button } from "./Button";
import { EmptyMessage } from "./EmptyMessage";
import { Header } from "./Header";
import { Page } from "./Page";

/** Its button mounts the children afresh, which for the navigator means the jobs list. */
export class ErrorBoundary extends Component<{ wayBack: string; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch(error: unknown) {
    reportError(error);
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Page header={<Header title="Something went wrong" />}>
        <EmptyMessage
          icon={TriangleAlert}
          title="This screen could not be shown"
          message="Everything that you had saved is still on this phone."
        >
          <Button label={this.props.wayBack} onPress={() => this.setState({ failed: false })} />
        </EmptyMessage>
      </Page>
    );
  }
}
