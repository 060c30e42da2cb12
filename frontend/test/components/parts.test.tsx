import { act, render, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import {
  ActionSheet,
  Composer,
  PagedList,
  ProgressBar,
  QueryState,
  Text,
} from "../../src/components";
import { fill, sees, tap } from "../support/actions";

// Registered when the hook's module loads.
const [, setReducedMotion] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([event]) => event === "reduceMotionChanged",
);

test("a bar moves to its value, unless the phone asks for reduced motion", async () => {
  await render(<ProgressBar label="Level" from={0.1} fraction={0.6} />);
  expect(screen.getByTestId("moving-fill")).toBeOnTheScreen();

  await act(() => setReducedMotion(true));

  expect(screen.queryByTestId("moving-fill")).toBeNull();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 60 });
  await act(() => setReducedMotion(false));
});

test("an action runs once, and only after its sheet has closed", async () => {
  const wasOpen = [];
  const report = () => wasOpen.push(screen.queryByText("Report") !== null);
  function Menu() {
    const [visible, setVisible] = useState(true);
    return (
      <ActionSheet
        visible={visible}
        onClose={() => setVisible(false)}
        actions={[{ label: "Report", icon: "flag", onPress: report }]}
      />
    );
  }
  await render(<Menu />);

  await tap("Report");

  await waitFor(() => expect(wasOpen).toEqual([false]));
});

test("the composer keeps a message that failed, and clears one that went", async () => {
  const onSend = jest.fn().mockRejectedValueOnce({ message: "Too many" });
  await render(<Composer label="Message" maxLength={50} onSend={onSend} />);
  await fill("Message", " Hello ");

  await tap("Send");
  await sees("Too many");
  await tap("Send");

  await waitFor(() =>
    expect(screen.getByLabelText("Message")).toHaveDisplayValue(""),
  );
  expect(onSend.mock.calls).toEqual([["Hello"], ["Hello"]]);
});

test("data stays on screen when its refresh fails", async () => {
  const query = {
    data: "Kept",
    error: { message: "Down" },
    refetch: jest.fn(),
  };
  await render(
    <QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>,
  );

  await sees("Kept");
  await tap("Retry");

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test("a list shows once an item that arrived on two pages, and asks for the next", async () => {
  const query = {
    data: {
      pages: [
        ["a", "b"],
        ["b", "c"],
      ],
    },
    hasNextPage: true,
    fetchNextPage: jest.fn(),
  };
  await render(
    <PagedList
      query={query}
      itemsOf={(page) => page}
      keyOf={(item) => item}
      renderItem={(item) => <Text>Row {item}</Text>}
    />,
  );

  await tap("Show more");

  expect(screen.getAllByText(/^Row/)).toHaveLength(3);
  expect(query.fetchNextPage).toHaveBeenCalled();
});
