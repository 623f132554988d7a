import { useQuery } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { httpClient } from "@api/httpClient";
import QueryBoundary from "@components/QueryBoundary";
import { httpMock } from "../support/httpMock";
import { renderScreen } from "../support/render";

const ExampleScreen = ({ route }) => {
  const query = useQuery({
    queryKey: ["example"],
    queryFn: () => httpClient.get("/example"),
  });
  return (
    <QueryBoundary query={query} {...route.params}>
      {(response) => <Text>{response.data}</Text>}
    </QueryBoundary>
  );
};

test("a timeout is explained", async () => {
  httpMock.onGet("/example").timeout();

  await renderScreen(ExampleScreen);

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
});

test.each([
  ["Try again", { isCompact: false }],
  ["Retry", { isCompact: true }],
])("%s loads the content", async (buttonName, params) => {
  httpMock
    .onGet("/example")
    .timeoutOnce()
    .onGet("/example")
    .reply(200, "Content");
  const { user } = await renderScreen(ExampleScreen, { params });

  await user.press(await screen.findByRole("button", { name: buttonName }));

  expect(await screen.findByText("Content")).toBeOnTheScreen();
});
