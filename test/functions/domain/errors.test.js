import { AppError, ERROR_REASONS } from '@swellback/domain';

test('an AppError keeps its reason, message and cause', () => {
    const cause = new Error('HTTP 500');
    const error = new AppError(ERROR_REASONS.unreachable, 'getForecast failed', { cause });
    expect([error.reason, error.message, error.cause]).toEqual([
        'unreachable',
        'getForecast failed',
        cause,
    ]);
});
