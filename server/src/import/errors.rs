//! The errors of a file's rows, which are reported together.

use std::collections::BTreeMap;
use std::fmt;

/// Keeps one column that is wrong throughout from hiding the errors of the others.
const MAX_LISTED_ERRORS_PER_COLUMN: usize = 20;

#[derive(Debug, thiserror::Error)]
#[error("row {row_number}, column {column}: found {found}, expected {expected}")]
pub struct CellError {
    pub row_number: usize,
    pub column: String,
    pub found: String,
    pub expected: String,
}

/// Collects a file's errors and warnings.
#[derive(Debug, Default, thiserror::Error)]
pub struct Diagnostics {
    listed_errors: Vec<CellError>,
    error_counts_by_column: BTreeMap<String, usize>,
    warnings: Vec<String>,
}

impl Diagnostics {
    pub fn add_error(&mut self, error: CellError) {
        let error_count = self
            .error_counts_by_column
            .entry(error.column.clone())
            .or_default();
        *error_count += 1;
        if *error_count <= MAX_LISTED_ERRORS_PER_COLUMN {
            self.listed_errors.push(error);
        }
    }

    /// Returns the value of `result`, or adds its error.
    pub fn check_result<T>(&mut self, result: Result<T, CellError>) -> Option<T> {
        result.map_err(|error| self.add_error(error)).ok()
    }

    pub fn add_warning(&mut self, warning: String) {
        self.warnings.push(warning);
    }

    pub fn has_errors(&self) -> bool {
        !self.listed_errors.is_empty()
    }

    /// Fails with everything collected so far if that includes an error.
    pub fn ensure_no_errors(&mut self) -> Result<(), Self> {
        if self.has_errors() {
            self.listed_errors.sort_by_key(|error| error.row_number);
            return Err(std::mem::take(self));
        }
        Ok(())
    }

    pub fn into_warnings(self) -> Vec<String> {
        self.warnings
    }
}

impl fmt::Display for Diagnostics {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let error_count: usize = self.error_counts_by_column.values().sum();
        let noun = if error_count == 1 { "error" } else { "errors" };
        write!(
            formatter,
            "the file has {error_count} {noun}, so nothing was written"
        )?;
        for error in &self.listed_errors {
            write!(formatter, "\n  {error}")?;
        }
        for (column, &error_count) in &self.error_counts_by_column {
            if error_count > MAX_LISTED_ERRORS_PER_COLUMN {
                let unlisted_count = error_count - MAX_LISTED_ERRORS_PER_COLUMN;
                write!(
                    formatter,
                    "\n  and {unlisted_count} more in column {column}"
                )?;
            }
        }
        for warning in &self.warnings {
            write!(formatter, "\nwarning: {warning}")?;
        }
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn counts_the_errors_of_a_column_beyond_the_listed_ones() {
        let mut diagnostics = Diagnostics::default();
        for row_number in 1..=25 {
            diagnostics.add_error(CellError {
                row_number,
                column: "lat".into(),
                found: "0".into(),
                expected: "51".into(),
            });
        }

        let message = diagnostics.to_string();

        assert!(
            message
                .ends_with("row 20, column lat: found 0, expected 51\n  and 5 more in column lat")
        );
    }
}
