import ErrorBoundary from "@components/ErrorBoundary";
import SheetHost from "@components/SheetHost";
import AppProviders from "@context/AppProviders";
import RootNavigator from "@navigation/RootNavigator";

const App = ({ services }) => (
  <AppProviders services={services}>
    <ErrorBoundary>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </ErrorBoundary>
  </AppProviders>
);

export default App;
