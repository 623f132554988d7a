import { AccessibilityInfo } from "react-native";

const announceMock = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announceMock.mockClear());

/** Returns the texts that the current test has sent to the screen reader. */
export const listAnnouncements = () =>
  announceMock.mock.calls.map(([text]) => text);
