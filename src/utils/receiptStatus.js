/** Returns "reading", "inReview", "approved" or "rejected". */
export const getReceiptStatus = ({ status, isInReview }) => {
  if (status !== "pending") {
    return status;
  }
  return isInReview ? "inReview" : "reading";
};
