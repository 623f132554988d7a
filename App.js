import ErrorBoundary from "@components/ErrorBoundary";
import AppProviders from "@context/AppProviders";
import RootNavigator from "@navigation/RootNavigator";

const App = ({ services }) => (
  <AppProviders services={services}>
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  </AppProviders>
);

export default App;
