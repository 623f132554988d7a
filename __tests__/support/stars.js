import { httpMock } from "./httpMock";

const STAR_RULES = {
  points: { visit: 10, receipt: 20, referral: 50 },
  stageThresholds: [0, 100, 300, 700, 1500],
  checkInRadiusMeters: 150,
  maxAccuracyMeters: 100,
  dailyReferralLimit: 5,
};

/** Answers `GET /stars` for a fledgling with 420 Stars, with the given fields replaced. */
export const mockStars = ({ companion, ...fields } = {}) =>
  httpMock.onGet("/stars").reply(200, {
    balance: 420,
    companion: { name: "Pip", stage: 3, celebratedStage: 3, ...companion },
    referralCode: "MAYA7Q22",
    referralUrl: "https://roamlark.example/referrals/MAYA7Q22",
    recentEvents: [],
    recentReceipts: [],
    stamps: [],
    rules: STAR_RULES,
    ...fields,
  });
