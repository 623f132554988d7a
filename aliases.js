/** Import aliases for Babel and Vite. jsconfig.json mirrors them for editors. */
module.exports = {
  "@api": "./src/api",
  "@assets": "./src/assets",
  "@components": "./src/components",
  "@config": "./src/config",
  "@context": "./src/context",
  "@generated": "./src/generated",
  "@hooks": "./src/hooks",
  "@i18n": "./src/i18n",
  "@navigation": "./src/navigation",
  "@redux": "./src/redux",
  "@screens": "./src/screens",
  "@services": "./src/services",
  "@utils": "./src/utils",
};
