export const formatCurrencyLabel = ({ code, symbol }) =>
  symbol === code ? code : `${code} ${symbol}`;
