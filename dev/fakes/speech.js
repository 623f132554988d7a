const WORD_INTERVAL_MS = 250;

const permissionControl = {
  name: "microphonePermission",
  label: "Microphone permission",
  options: ["requestable", "granted", "blocked"],
};
const utteranceControl = {
  name: "utterance",
  label: "Spoken text",
  acceptsAnyText: true,
  options: [
    "Dinner for two in Lisbon tomorrow at 8pm",
    "A car to the airport tomorrow at 6am",
  ],
};
const recognitionControl = {
  name: "speechRecognition",
  label: "Speech recognition",
  options: ["succeed", "no speech", "fail"],
};

export const speechControls = [
  permissionControl,
  utteranceControl,
  recognitionControl,
];

export const createFakeSpeech = (device) => ({
  recipient: "Apple",

  requestPermission: async () => {
    if (device.getControl(permissionControl) === "requestable") {
      const isAllowed = await device.confirm({
        title: "Allow “Roamlark” to use the microphone?",
      });
      device.setControl(permissionControl, isAllowed ? "granted" : "blocked");
    }
    return device.getControl(permissionControl) === "granted";
  },

  /** Reveals the utterance word by word. Stopping early still yields all of it. */
  startRecognition: ({ onLevel, onPartialText }) => {
    const mode = device.getControl(recognitionControl);
    const text = mode === "succeed" ? device.getControl(utteranceControl) : "";
    const words = text.split(" ");
    let wordCount = 0;
    const timer = setInterval(() => {
      onLevel(Math.min((words[wordCount]?.length ?? 0) / 6, 1));
      wordCount += 1;
      onPartialText(words.slice(0, wordCount).join(" "));
    }, WORD_INTERVAL_MS);
    device.recordEvent("startRecognition");

    let resolveTranscript;
    const transcript = new Promise((resolve, reject) => {
      resolveTranscript = resolve;
      if (mode === "fail") {
        reject(new Error("Control speechRecognition is set to fail"));
      }
    }).finally(() => {
      clearInterval(timer);
      device.recordEvent("endRecognition");
    });
    return {
      transcript,
      stop: () => resolveTranscript(text),
      cancel: () => resolveTranscript(""),
    };
  },
});
