/** Converts a stored height above mean sea level to the spot's chart datum, as tide tables give it. */
export function convertToChartDatum(tideHeightM, spot) {
    return tideHeightM === null ? null : tideHeightM + spot.tideModel.datumOffsetM;
}
