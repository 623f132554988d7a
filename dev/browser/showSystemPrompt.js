const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

/** Shows a stand-in for an operating-system prompt. Resolves to whether it was confirmed. */
export const showSystemPrompt = ({
  title,
  confirmLabel = "Allow",
  cancelLabel = "Don’t Allow",
}) =>
  new Promise((resolve) => {
    const form = createElement("form", { method: "dialog" });
    form.append(
      createElement("button", { textContent: cancelLabel }),
      createElement("button", { textContent: confirmLabel, value: "confirm" }),
    );
    const dialog = createElement("dialog", {
      className: "system-prompt",
      role: "alertdialog",
      ariaLabel: title,
    });
    dialog.append(createElement("p", { textContent: title }), form);
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === "confirm");
    };
    document.body.append(dialog);
    dialog.showModal();
  });
