import stageGrowth from "./source/stage-growth.json";
import starBurst from "./source/star-burst.json";

export const animations = { stageGrowth, starBurst };
