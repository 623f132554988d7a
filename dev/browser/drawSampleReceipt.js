import { format } from "date-fns/format";

const ITEM_NAMES = ["Espresso", "Pastel de nata", "Grilled sardines", "Water"];
const LINE_HEIGHT = 60;

const buildRows = () => {
  const prices = ITEM_NAMES.map(() => Math.round(12 + Math.random() * 90) / 10);
  const total = prices.reduce((sum, price) => sum + price);
  return [
    ["SAMPLE RECEIPT", ""],
    [format(new Date(), "dd/MM/yyyy"), format(new Date(), "HH:mm:ss")],
    ["", ""],
    ...ITEM_NAMES.map((name, index) => [name, prices[index].toFixed(2)]),
    ["", ""],
    ["TOTAL EUR", total.toFixed(2)],
    ["", ""],
    ["Thank you", ""],
  ];
};

/** Returns the data URL of a receipt with random prices, lying on a table. */
export const drawSampleReceipt = ({ isBlank }) => {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: 840,
    height: 1080,
  });
  const context = canvas.getContext("2d");
  context.fillStyle = "#8A6A4F";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, 130);
  context.rotate((Math.random() - 0.5) * 0.1);
  context.fillStyle = "#FBF8F1";
  context.fillRect(-300, 0, 600, 820);

  context.fillStyle = "#2B2B2B";
  context.font = "32px monospace";
  (isBlank ? [] : buildRows()).forEach(([label, value], index) => {
    const y = 120 + index * LINE_HEIGHT;
    context.fillText(label, -250, y);
    context.fillText(value, 250 - context.measureText(value).width, y);
  });
  return canvas.toDataURL("image/jpeg", 0.8);
};
