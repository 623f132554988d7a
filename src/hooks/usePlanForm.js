import { useState } from "react";
import { useTranslation } from "react-i18next";

const listChanges = (initialValues, { title, city, range }) => ({
  ...(title.trim() !== initialValues.title && { title: title.trim() }),
  ...(city?.id !== initialValues.city?.id && { city }),
  ...((range?.startDate !== initialValues.range?.startDate ||
    range?.endDate !== initialValues.range?.endDate) &&
    range),
});

/** Holds a Plan's `title`, `city` and date `range`. Until it is edited, the title follows the city. */
export const usePlanForm = (defaults) => {
  const { t } = useTranslation();
  const suggestTitle = (city) =>
    city ? t("plans.form.suggestedTitle", { city: city.name }) : "";

  const [initialValues] = useState({
    title: defaults.title ?? suggestTitle(defaults.city),
    city: defaults.city ?? null,
    range: defaults.range ?? null,
  });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const changes = listChanges(initialValues, values);
  const errors = {
    ...(!values.title.trim() && { title: t("plans.form.titleRequired") }),
    ...(!values.range && { range: t("plans.form.datesRequired") }),
  };

  const setCity = (city) => {
    const hasOwnTitle = values.title !== suggestTitle(values.city);
    setValues({
      ...values,
      city,
      title: hasOwnTitle ? values.title : suggestTitle(city),
    });
  };

  const validate = () => {
    setIsSubmitted(true);
    return Object.keys(errors).length === 0;
  };

  return {
    values,
    changes,
    errors: isSubmitted ? errors : {},
    isDirty: Object.keys(changes).length > 0,
    setTitle: (title) => setValues({ ...values, title }),
    setRange: (range) => setValues({ ...values, range }),
    setCity,
    validate,
  };
};
