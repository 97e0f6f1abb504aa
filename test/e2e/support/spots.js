export const SUPERTUBOS = { name: 'Supertubos', lat: 39.345, lon: -9.364 };
export const CARCAVELOS = { name: 'Carcavelos', lat: 38.677, lon: -9.336 };
export const ARRIFANA = { name: 'Arrifana', lat: 37.292, lon: -8.867 };
