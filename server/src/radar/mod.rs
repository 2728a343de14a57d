//! The location radar. A step reruns the outdated radar orders, claims the pushes that are due,
//! and delivers them. All progress is stored, so any process continues where another one stopped.

mod claims;
mod message;
mod outbox;
mod step;

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::Notify;
use tokio::time::{sleep, timeout};
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

pub use step::{RadarProgress, run_radar_step};

use crate::state::AppState;

/// Due times are stored, because a job at 08:00 would keep its UTC offset across daylight saving.
const EVERY_MINUTE: &str = "0 * * * * *";
/// Ends a step that waits on a frozen database. A slow step loses only its current batch.
const STEP_TIMEOUT: Duration = Duration::from_mins(5);
const RETRY_DELAY: Duration = Duration::from_secs(2);

/// Runs a step at start-up, after each catalogue change, and every minute for deferred pushes.
pub async fn run_radar(state: AppState) {
    let minute_tick = Arc::new(Notify::new());
    let _scheduler = start_scheduler(Arc::clone(&minute_tick))
        .await
        .inspect_err(|error| tracing::error!(%error, "cannot schedule deferred pushes"));
    let mut index_changes = state.search.watch_index();
    loop {
        let needs_retry = match run_step_with_timeout(&state).await {
            Ok(progress) => progress == RadarProgress::Incomplete,
            Err(error) => {
                tracing::warn!("radar step failed and will be retried: {error:#}");
                true
            }
        };
        tokio::select! {
            Ok(()) = index_changes.changed() => {}
            () = minute_tick.notified() => {}
            () = sleep(RETRY_DELAY), if needs_retry => {}
        }
    }
}

async fn run_step_with_timeout(state: &AppState) -> anyhow::Result<RadarProgress> {
    Ok(timeout(STEP_TIMEOUT, run_radar_step(state)).await??)
}

async fn start_scheduler(minute_tick: Arc<Notify>) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    let job = Job::new(EVERY_MINUTE, move |_, _| minute_tick.notify_one())?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}
