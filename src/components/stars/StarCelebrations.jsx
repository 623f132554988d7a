const StarCelebrations = () => null;

export default StarCelebrations;
