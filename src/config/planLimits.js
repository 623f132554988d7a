import inputLimits from "@generated/inputLimits.json";

export const PLAN_LIMITS = {
  titleLength: inputLimits.PlanCreate.title.maxLength,
  noteLength: inputLimits.PlanItemCreate.note.maxLength,
  dayCount: inputLimits.PlanItemCreate.day.maximum,
  guestNameLength: inputLimits.GuestCreate.name.maxLength,
  guestCount: inputLimits.PlanDetail.guests.maxItems,
};
