import AppProviders from "@context/AppProviders";
import RootNavigator from "@navigation/RootNavigator";

const App = ({ services }) => (
  <AppProviders services={services}>
    <RootNavigator />
  </AppProviders>
);

export default App;
