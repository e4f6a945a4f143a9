import { ErrorBoundary } from "@/components/shared/ErrorBoundary";
import { QueryProvider } from "@/components/shared/QueryProvider";
import { AppNavigator } from "./AppNavigator";
import { CompanyGate } from "./CompanyGate";

/** Its own boundary keeps sync running through a screen's crash, and its own cache ends with the sign-in. */
export function MemberApp() {
  return (
    <ErrorBoundary wayBack="Back to jobs">
      <QueryProvider>
        <CompanyGate>
          <AppNavigator />
        </CompanyGate>
      </QueryProvider>
    </ErrorBoundary>
  );
}
