// Browsers have everything that the phones' file adds.
export {};
