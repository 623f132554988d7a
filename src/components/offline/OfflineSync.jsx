const OfflineSync = () => null;

export default OfflineSync;
